import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../deviceServices';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async pickFile() {
    // No MIME type filter: mail and messenger apps often store JSON as application/octet-stream.
    const { result: file } = await File.pickFileAsync();
    return file && { sizeInBytes: file.size, readText: () => file.text() };
  },
};
