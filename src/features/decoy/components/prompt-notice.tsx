import { Notice } from '@/components/feedback/notice';

/** What Home says while the decoy needs attention. To an onlooker it is a reminder like any app's. */
export const PROMPT_TITLE = 'Practise your code';

/** Tells the owner what that prompt means. It belongs only where the decoy may be named. */
export const PromptNotice = () => (
  <Notice
    icon="code"
    title={`When Home says “${PROMPT_TITLE}”`}
    message="The decoy is empty or behind. Tap it and type the decoy code to fill it. Your own code there just shows “That is right”."
  />
);
