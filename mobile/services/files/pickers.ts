import { ATTACHMENT_TYPES, attachmentTypeOfName } from '@crewsched/core';
import { getDocumentAsync } from 'expo-document-picker';
import { UIImagePickerPreferredAssetRepresentationMode, launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '@/lib/files';
import { deviceFiles } from './deviceFiles';

interface PickerAsset {
  uri: string;
  file?: Blob;
  mimeType?: string;
}

/** A picker may report the size and type of the original, not of the copy that it hands over. */
function describe({ uri, file: blob, mimeType }: PickerAsset, name: string): PickedFile {
  return {
    uri,
    blob,
    name,
    mimeType: attachmentTypeOfName(uri) ?? attachmentTypeOfName(name) ?? mimeType ?? '',
    sizeBytes: deviceFiles.sizeOf({ uri, blob }),
  };
}

/** The system's picker needs no permission to the photo library. Resolves to undefined when the person backs out. */
export async function pickPhoto(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // A JPEG, which staff can open on any computer.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  return asset && describe(asset, asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1));
}

export async function pickDocument(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: [...ATTACHMENT_TYPES], copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  return asset && describe(asset, asset.name);
}
