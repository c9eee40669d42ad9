import { useMutation } from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { Reader } from '@/database/reader';
import { type Figures, useFigures } from '@/hooks/use-figures';
import { useLedgerQuery } from '@/hooks/use-vault';
import { shareText, TEXT_GOES_TO } from '@/platform/files/share-text';

import { Card } from '../cards/card';
import { Button } from '../controls/button';
import { Notice } from '../feedback/notice';
import { Loaded } from '../feedback/states';
import { Text } from '../text/text';
import { Sheet } from './sheet';

const WORDING = {
  shareSheet: { icon: 'share', label: 'Share', done: null, failed: 'It could not be shared. Try again.' },
  clipboard: {
    icon: 'copy',
    label: 'Copy',
    done: 'Copied. Paste it into a message.',
    failed: 'The browser would not copy it. Select the text above, and copy that.',
  },
} as const;

type ShareTextProps = {
  /** Of the button and of its sheet. */
  title: string;
  /** Runs only while the sheet is open, and so never while numbers are hidden. */
  compose: (reader: Reader, figures: Figures) => string | Promise<string>;
};

function ShareTextSheet({ title, compose, onClose }: ShareTextProps & { onClose: () => void }) {
  const figures = useFigures();
  const query = useLedgerQuery(['shared-text', useId()], (reader) => compose(reader, figures));
  const sending = useMutation({ mutationFn: shareText, networkMode: 'always', gcTime: 0 });
  const { done, failed, ...button } = WORDING[TEXT_GOES_TO];
  const text = query.data;
  const footer = (
    <>
      {sending.isSuccess && done && <Notice kind="success" message={done} />}
      {sending.isError && <Notice kind="error" message={failed} />}
      <Button {...button} disabled={!text} onPress={() => text && sending.mutate(text)} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text variant="caption" tone="soft">
        This text, and nothing else, leaves the app. It is not encrypted.
      </Text>
      <Loaded query={query}>
        {(preview) => (
          <Card role="group" aria-label="Preview" tabIndex={0}>
            <Text variant="caption" selectable>
              {preview}
            </Text>
          </Card>
        )}
      </Loaded>
    </Sheet>
  );
}

function Offer(props: ShareTextProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon="share" label={props.title} onPress={() => setOpen(true)} />
      {open && <ShareTextSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Shares plain text after a preview. Closing the eye takes away the button, and the sheet with it. */
export function ShareTextButton(props: ShareTextProps) {
  return useFigures().hidden ? null : <Offer {...props} />;
}
