import { Component, createContext, type ReactNode, use, useState } from 'react';
import { HelpFlow } from '../features/crisis/HelpFlow';
import { HelpButton } from '../ui/HelpButton';
import { Page } from '../ui/Page';
import { ErrorState } from '../ui/States';

/** Starts the app again from nothing, as closing and reopening it would. */
export const RestartContext = createContext(() => {});

function CrashScreen() {
  const restart = use(RestartContext);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (isHelpOpen) return <HelpFlow onClose={() => setIsHelpOpen(false)} />;
  return (
    <Page trailing={<HelpButton onPress={() => setIsHelpOpen(true)} />}>
      <ErrorState onRetry={restart} />
    </Page>
  );
}

type Props = { onError(error: unknown): void; children: ReactNode };
type State = { hasCrashed: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? <CrashScreen /> : this.props.children;
  }
}
