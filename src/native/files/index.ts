import * as picker from '@react-native-documents/picker';
import fs from 'react-native-fs';
import Share from 'react-native-share';
import {clock} from '../clock';
import {createFilePicker} from './createFilePicker';
import {createSharing} from './createSharing';

export const sharing = createSharing(Share, fs, clock);
export const pickFile = createFilePicker(picker, fs);
