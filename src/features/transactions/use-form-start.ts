import { useLedgerQuery } from '@/hooks/use-vault';

import { type FormRequest, readFormStart } from './form-start';

export const useFormStart = ({ id, walletId, make }: FormRequest, enabled = true) =>
  useLedgerQuery(
    ['transaction-form', id, walletId, make],
    (reader) => readFormStart(reader, { id, walletId, make }),
    { enabled },
  );
