import { Button, type ButtonProps } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { ProgressCard } from '@/components/feedback/progress-card';
import type { Progress } from '@/ledger/progress';

type JobFooterProps = ButtonProps & {
  job: { progress: Progress | null; failure: string | null; busy: boolean; cancel: () => void };
  failureTitle: string;
};

/** A screen's main button, which gives way to the progress of its work and a way to stop it. */
export function JobFooter({ job, failureTitle, ...button }: JobFooterProps) {
  if (job.progress)
    return (
      <>
        <ProgressCard {...job.progress} />
        <Button pill variant="secondary" label="Cancel" onPress={job.cancel} />
      </>
    );
  return (
    <>
      {job.failure ? <Notice kind="error" title={failureTitle} message={job.failure} /> : null}
      <Button pill busy={job.busy} {...button} />
    </>
  );
}
