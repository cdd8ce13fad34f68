import type {Services, Sharing} from '../../src/types/services';

async function download(name: string, type: string, text: string) {
  const href = URL.createObjectURL(new File([text], name, {type}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
  return true;
}

export const shareByDownload: Sharing = {
  file: ({name, mimeType, text}) => download(name, mimeType, text),
  text: ({text}) => download('downbook-message.txt', 'text/plain', text),
};

export const pickWithInput: Services['pickFile'] = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? {size: file.size, read: () => file.text()} : null);
    };
    input.click();
  });
