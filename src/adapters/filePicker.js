import { format } from 'date-fns';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

/** @typedef {{ uri: string, name: string, mimeType?: string, size?: number }} LocalFile */

export const filePicker = {
  /** @returns {Promise<LocalFile[]>} Empty when the user cancels. */
  async pickFiles({ multiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, name, mimeType, size }));
  },

  /** @returns {Promise<LocalFile[]>} One photo, or none when the user cancels. */
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      throw Object.assign(new Error('Camera permission is denied'), { code: 'camera_denied' });
    }
    const { assets } = await ImagePicker.launchCameraAsync({ quality: 0.85 });
    return (assets ?? []).map(({ uri, fileSize }) => ({
      uri,
      name: `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`,
      mimeType: 'image/jpeg',
      size: fileSize,
    }));
  },
};
