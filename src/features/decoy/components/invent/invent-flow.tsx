import { useState } from 'react';

import { useVault } from '@/hooks/use-vault';

import { briefOf, hasBooks, inventFill, type Invention, inventTopUp } from '../../invent.service';
import type { FlowProps } from '../preview-screen';
import { type Answers, BriefForm } from './brief-form';
import { PlanPreview } from './plan-preview';

export function InventFlow({ decoy, onBack, onAccepted }: FlowProps) {
  const vault = useVault();
  const [answers, setAnswers] = useState<Answers>(() => ({ ...briefOf(decoy), replace: false }));
  const [drawn, setDrawn] = useState<Invention | null>(null);
  function draw(given: Answers) {
    setDrawn(inventFill(vault, decoy, given, given));
    setAnswers(given);
  }
  if (!drawn)
    return <BriefForm answers={answers} canReplace={hasBooks(decoy)} onDraw={draw} onBack={onBack} />;
  return (
    <PlanPreview
      title="Preview"
      decoy={decoy}
      drawn={drawn}
      onRedraw={() => draw(answers)}
      onBack={() => setDrawn(null)}
      onAccepted={onAccepted}
    />
  );
}

export function TopUpFlow(flow: FlowProps) {
  const vault = useVault();
  const draw = () => inventTopUp(vault, flow.decoy);
  const [drawn, setDrawn] = useState(draw);
  return <PlanPreview title="Missing days" {...flow} drawn={drawn} onRedraw={() => setDrawn(draw())} />;
}
