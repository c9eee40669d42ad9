import { Notice } from '@/components/feedback/notice';

export const PaperAdvice = () => (
  <Notice
    kind="warning"
    icon="key"
    title="Whoever finds the paper can open your real vault"
    message="If home is not safe, keep it with someone you trust, in a locker at work or in a deposit box. Never photograph it."
  />
);
