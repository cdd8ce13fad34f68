import type FileSystem from 'react-native-fs';
import type Share from 'react-native-share';
import type {ShareOptions} from 'react-native-share';
import type {Clock, Sharing} from '../../types/services';
import {toBase64} from './base64';

/** On Android the chosen app reads the file after the share has resolved. */
const KEEP_SHARED_FILES_MS = 60 * 60 * 1000;

export function createSharing(
  sheet: Pick<typeof Share, 'open'>,
  fs: Pick<
    typeof FileSystem,
    'CachesDirectoryPath' | 'mkdir' | 'readdir' | 'unlink' | 'writeFile'
  >,
  clock: Pick<Clock, 'now'>,
): Sharing {
  // Each share has a folder in here, named by its time.
  const outbox = `${fs.CachesDirectoryPath}/outbox`;

  async function open(options: ShareOptions) {
    const {success} = await sheet.open({...options, failOnCancel: false});
    return success;
  }

  async function clearOldShares(now: number) {
    const old = (await fs.readdir(outbox)).filter(
      time => Math.abs(now - Number(time)) > KEEP_SHARED_FILES_MS,
    );
    await Promise.allSettled(old.map(time => fs.unlink(`${outbox}/${time}`)));
  }

  return {
    async file({name, mimeType, text}) {
      const now = clock.now();
      const folder = `${outbox}/${now}`;
      await fs.mkdir(folder);
      await clearOldShares(now);
      await fs.writeFile(`${folder}/${name}`, toBase64(text), 'base64');
      return open({
        url: `file://${encodeURI(folder)}/${encodeURIComponent(name)}`,
        type: mimeType,
      });
    },

    text: ({title, text}) => open({title, subject: title, message: text}),
  };
}
