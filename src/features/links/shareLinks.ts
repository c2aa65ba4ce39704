import type {Services} from '../../services/services';
import type {AppThunk} from '../../store/types';
import {showToast} from '../toasts/toastSlice';

const PATH_PREFIXES = {venue: '/v', event: '/e'};

export interface SharedPage {
  type: keyof typeof PATH_PREFIXES;
  id: string;
  title: string;
}

/** The link opens the app where it is installed, and otherwise the server's share page. */
export function buildShareUrl(
  {httpClient}: Services,
  {type, id}: Omit<SharedPage, 'title'>,
): string {
  return httpClient.getUri({url: `${PATH_PREFIXES[type]}/${id}`});
}

export function sharePage(page: SharedPage): AppThunk {
  return (dispatch, _getState, services) => {
    services.links
      .shareUrl({title: page.title, url: buildShareUrl(services, page)})
      .catch(() => dispatch(showToast({message: 'We couldn’t share that link.'})));
  };
}
