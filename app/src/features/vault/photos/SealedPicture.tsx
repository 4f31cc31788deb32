import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnreachableError } from '../../../api/apiErrors';
import { MemberError } from '../../../memberError';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { EmptyState } from '../../../ui/States';
import { requireMedia } from '../media/readMedia';
import { useIsAppAway } from '../media/useIsAppAway';
import { useVault } from '../useVault';

type Props = {
  path: string;
  label: string;
  /** A tile is cropped to fill its frame, and has no room to explain a problem. */
  size: 'tile' | 'whole';
  whileOpening?: ReactNode;
};
type Problem = { icon: LucideIcon; state: string; message: string };
type Opening = { jpeg?: Uint8Array; problem?: Problem };

function problemOf(error: unknown): Problem {
  if (error instanceof UnreachableError) {
    const message = 'It needs a connection the first time you open it here.';
    return { icon: CloudDownload, state: 'isn’t on this phone yet', message };
  }
  const message =
    error instanceof MemberError ? error.message : 'Check that this phone has some free space.';
  return { icon: ImageOff, state: 'didn’t open', message };
}

function OpenedPicture({ path, label, size, whileOpening }: Props) {
  const { Picture, network } = useServices();
  const vault = useVault();
  const [{ jpeg, problem }, setOpening] = useState<Opening>({});

  useEffect(() => {
    if (problem) return network.onChange(() => setOpening({}));
    requireMedia(vault, path).then(
      (bytes) => setOpening({ jpeg: bytes }),
      (error) => setOpening({ problem: problemOf(error) }),
    );
  }, [vault, network, path, problem]);

  if (jpeg)
    return (
      <Picture
        jpeg={jpeg}
        label={label}
        fit={size === 'tile' ? 'cover' : 'contain'}
        style={styles.fill}
      />
    );
  if (!problem) return whileOpening;
  if (size === 'tile') {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label} ${problem.state}`}
        style={[styles.fill, styles.centred]}
      >
        <Icon icon={problem.icon} color="textMuted" />
      </View>
    );
  }
  return (
    <EmptyState icon={problem.icon} title={`This photo ${problem.state}`} message={problem.message}>
      <Button label="Try again" variant="outlined" onPress={() => setOpening({})} />
    </EmptyState>
  );
}

/** Fills its parent. The decrypted picture is only ever in memory, and goes when the app is left. */
export function SealedPicture(props: Props) {
  return useIsAppAway() ? null : <OpenedPicture {...props} key={props.path} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
