import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../services';
import { showFailure } from '../../ui/toast';
import { WorkingScreen } from '../../WorkingScreen';
import { useVault } from '../vault/useVault';
import { createImportFlow } from './importFlow';
import { Questions } from './steps/Questions';
import { Report } from './steps/Report';
import { Review } from './steps/review/Review';
import { Start } from './steps/Start';
import { Waiting } from './steps/Waiting';

const LEFT_PART_WAY = 'The import stopped part-way. Choose the same file to carry on.';

export function ImportScreen() {
  const services = useServices();
  const vault = useVault();
  const [flow] = useState(() => createImportFlow(vault, services));
  const step = useSyncExternalStore(flow.subscribe, flow.get);

  useEffect(() => {
    return () => {
      if (flow.get().name === 'saving') showFailure(LEFT_PART_WAY);
      flow.leave();
    };
  }, [flow]);

  switch (step.name) {
    case 'start':
      return <Start failure={step.failure} onChoose={flow.choose} />;
    case 'reading':
      return (
        <WorkingScreen
          title="Reading your file"
          message="Nothing is saved until you say so."
          percent={null}
          exit={{ label: 'Cancel', onPress: flow.leave }}
        />
      );
    case 'questions':
      return <Questions imported={step.imported} onAnswer={step.answer} onBack={flow.leave} />;
    case 'waiting':
      return <Waiting obstacle={step.obstacle} onCleared={step.carryOn} onBack={flow.leave} />;
    case 'review':
      return (
        <Review plan={step.plan} format={step.format} onSave={step.save} onBack={flow.leave} />
      );
    case 'saving':
      return (
        <WorkingScreen
          title="Bringing it in"
          message="Keep the app open. If you stop, you can carry on later."
          percent={step.percent}
          exit={{ label: 'Stop', onPress: step.stop }}
        />
      );
    case 'report':
      return <Report outcome={step.outcome} onStartAgain={flow.leave} />;
  }
}
