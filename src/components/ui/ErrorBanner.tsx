import { getErrorMessage } from '../../api/errors';
import { Banner } from './Banner';

/** The cause of a failed request; nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? (
    <Banner tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
