import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { type NamedReport, shareReport } from './shareReport';

/** It works offline, and without a subscription. */
export function SharePdfButton({ makeReport }: { makeReport(): NamedReport }) {
  const services = useServices();
  const member = useMember();
  const share = useMutation({ mutationFn: () => shareReport(services, member.id, makeReport()) });

  return (
    <Button label="Share as a PDF" icon={Share} isBusy={share.isPending} onPress={share.mutate} />
  );
}
