import { Section } from '@/components/cards/card';
import { Notice } from '@/components/feedback/notice';
import { Step } from '@/components/layout/step';

import { PaperAdvice } from './paper-advice';

/** The heart of docs/security.md, for owners, who will not read that. */
export function StayingSafe({ onBack }: { onBack: () => void }) {
  return (
    <Step title="Staying safe" onBack={onBack}>
      <Section title="Every day">
        <PaperAdvice />
        <Notice
          icon="lock"
          title="When someone comes near"
          message="The eye hides every number and the padlock locks, from any screen. Two firm shakes lock too, unless you turned that off."
        />
        <Notice
          icon="backup"
          title="Keep a backup elsewhere"
          message="Anyone holding the phone can delete the app. A backup and your 24 words bring everything back. Leave no copy on the phone: the decoy cannot explain it."
        />
      </Section>
      <Section title="If you are made to open it">
        <Notice
          icon="decoy"
          title="Give the decoy code"
          message="Keep the decoy up to date, and open it now and then so that the code comes easily. Wrong codes never erase anything."
        />
        <Notice
          icon="code"
          title="Never type the 24 words in front of anyone"
          message="They open this vault, even from inside the decoy. If a page asks for them, you can say that the paper is lost."
        />
        <Notice
          icon="shield"
          title="You matter more than the secret"
          message="If hiding it would put you in danger, open it. A local domestic abuse helpline can help you plan; call from a phone that nobody checks."
        />
      </Section>
      <Section title="What it cannot hide">
        <Notice
          icon="search"
          title="That decoys exist"
          message="Anyone can look the app up. They can also learn that a vault whose Codes and recovery opens with six digits is the real one."
        />
        <Notice
          icon="devices"
          title="The rest of the phone"
          message="Screen time, a Premium receipt or an exported file can raise questions. Spyware sees whatever you see."
        />
      </Section>
    </Step>
  );
}
