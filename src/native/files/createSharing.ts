import type FileSystem from 'react-native-fs';
import type Share from 'react-native-share';
import type {ShareOptions} from 'react-native-share';
import type {Clock, Sharing} from '../../types/services';
import {toBase64} from './base64';

/** On Android the chosen app reads the file after the share has resolved. */
const KEEP_SHARED_FILES_MS = 60 * 60 * 1000;
/** Longer text is shared as a file, because Android limits a transaction to 1 MB. */
const MAX_MESSAGE_LENGTH = 50_000;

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

  const shareFile: Sharing['file'] = async ({name, mimeType, text}) => {
    const now = clock.now();
    const directory = `${outbox}/${now}`;
    await fs.mkdir(directory);
    await clearOldShares(now);
    await fs.writeFile(`${directory}/${name}`, toBase64(text), 'base64');
    return open({
      url: `file://${encodeURI(directory)}/${encodeURIComponent(name)}`,
      type: mimeType,
    });
  };

  const shareText: Sharing['text'] = ({title, text}) =>
    text.length > MAX_MESSAGE_LENGTH
      ? shareFile({
          name: 'downbook-statement.txt',
          mimeType: 'text/plain',
          text,
        })
      : open({title, subject: title, message: text});

  return {file: shareFile, text: shareText};
}
