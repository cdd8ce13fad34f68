import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const readText = file => readFileSync(file, 'utf8');

/** Throws unless the file is well formed. */
export const readXml = file =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readText(file),
    'text/xml',
  );

/** The attributes of each `tag` element in an XML file. */
export const elements = (file, tag) =>
  Array.from(readXml(file).getElementsByTagName(tag), ({attributes}) =>
    Object.fromEntries(
      Array.from(attributes, ({name, value}) => [name, value]),
    ),
  );

export const filesUnder = folder =>
  readdirSync(folder, {recursive: true})
    .map(entry => path.join(folder, entry))
    .filter(entry => statSync(entry).isFile());
