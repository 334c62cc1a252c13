import { ATTACHMENT_TYPES, attachmentTypeOfName } from '@crewsched/core';
import { getDocumentAsync } from 'expo-document-picker';
import { UIImagePickerPreferredAssetRepresentationMode, launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '@/lib/files';
import { deviceFiles } from './deviceFiles';
import { convertHeic } from './heic';

/** Some Android phones list their HEIC photos under the format's other name. */
const DOCUMENT_TYPES = [...ATTACHMENT_TYPES, 'image/heif'];

interface PickerAsset {
  uri: string;
  file?: Blob;
  mimeType?: string;
}

/** A picker may report the size and type of the original, not of the copy that it hands over. */
function prepare({ uri, file: blob, mimeType }: PickerAsset, name: string): Promise<PickedFile> {
  return convertHeic({
    uri,
    blob,
    name,
    mimeType: attachmentTypeOfName(uri) ?? attachmentTypeOfName(name) ?? mimeType ?? '',
    sizeBytes: deviceFiles.sizeOf({ uri, blob }),
  });
}

/** The system's picker needs no permission to the photo library. Resolves to undefined when the person backs out. */
export async function pickPhoto(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // iOS then converts what it can by itself, RAW photos too.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  return asset && prepare(asset, asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1));
}

export async function pickDocument(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  return asset && prepare(asset, asset.name);
}
