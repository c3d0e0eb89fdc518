import type { FeatureModule } from '../core/handler';
import { handleSetAssetFile } from './asset-media';
import { handleListBlockingRuns, handleWriteOffRun } from './blocking-runs';
import { handleReadBrokerSetup, handleRequestBrokerAccess, handleSetBrokerAccount } from './broker-access';
import { handleDeleteAsset } from './delete-assets';
import { handleCreateAsset, handleUpdateAsset } from './edit-assets';
import { handleImportAssets, handlePreviewTags } from './import-assets';
import { handleReadPlate } from './read-plate';

export const assetsModule: FeatureModule = {
  handlers: [
    handleCreateAsset,
    handleUpdateAsset,
    handleSetAssetFile,
    handleListBlockingRuns,
    handleWriteOffRun,
    handleDeleteAsset,
    handlePreviewTags,
    handleImportAssets,
    handleReadPlate,
    handleRequestBrokerAccess,
    handleReadBrokerSetup,
    handleSetBrokerAccount,
  ],
};
