import { buildReportLink } from '@daymark/common/links';
import Share from 'lucide-react-native/icons/share';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton.js';
import { useToast } from '../../../components/useToast.js';
import { translate } from '../../../i18n/index.js';
import { selectCurrentWorkspace } from '../../../redux/session/selectors.js';
import { useServices } from '../../../services/ServicesContext.js';

/** Shares the link and title of `report`, and no figure, so a recipient sees only what their own account permits. */
export function ShareButton({ report }) {
  const { share } = useServices();
  const showToast = useToast();
  const { platformUrl } = useSelector(selectCurrentWorkspace);

  async function shareReport() {
    const url = buildReportLink({ reportId: report.id, workspaceId: report.workspaceId, platformUrl });
    try {
      await share.shareLink({ title: report.title, url });
    } catch {
      showToast({ message: translate('reports.shareFailed') });
    }
  }

  return <IconButton icon={Share} label={translate('reports.share')} onPress={shareReport} />;
}
