import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/offline/useConnection';
import { useOfflineBundles } from '../../hooks/offline/useOfflineBundles';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { BundleRow } from './BundleRow';

/** Offers to save `site`, then shows the download's progress and the saved size and age. */
export function SaveSiteButton({ site }: { site: string }): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  const { bundles, saveBundle } = useOfflineBundles();
  const save = useAction(saveBundle);
  const bundle = bundles.find((candidate) => candidate.site === site);
  if (bundle)
    return (
      <Card>
        <BundleRow bundle={bundle} />
      </Card>
    );
  return (
    <Button
      testID="save-site"
      variant="tonal"
      icon="download-outline"
      label={t('offline.bundles.saveSite')}
      busy={save.busy}
      disabled={!online}
      onPress={() => save.run(site)}
    />
  );
}
