import { WorkingScreen } from '../../WorkingScreen';
import { ExportReady } from './ExportReady';
import { ExportStart } from './ExportStart';
import { useExport } from './useExport';

export function ExportScreen() {
  const { step, start, cancel } = useExport();

  if (step.name === 'start') return <ExportStart failure={step.failure} onStart={start} />;
  if (step.name === 'ready') {
    const { part, release } = step;
    return <ExportReady key={part.path} part={part} onNextPart={release} onStartAgain={start} />;
  }
  return (
    <WorkingScreen
      title="Gathering everything"
      message="Keep the app open. Years of photos can take a few minutes."
      percent={step.percent}
      exit={{ label: 'Cancel', onPress: cancel }}
    />
  );
}
