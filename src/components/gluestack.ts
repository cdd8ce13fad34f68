// Imported one by one, because the package's index adds 0.7 MB to the bundle.
// Each mounted part also keeps a listener for good, so what a list or a timer
// draws many times (text, rows, buttons) is plain React Native in the same tokens.
export {
  AlertDialog,
  AlertDialogBackdrop,
  AlertDialogContent,
} from '@gluestack-ui/themed/build/components/AlertDialog';
export {Box} from '@gluestack-ui/themed/build/components/Box';
export {Card as ThemedCard} from '@gluestack-ui/themed/build/components/Card';
export {
  Progress,
  ProgressFilledTrack,
} from '@gluestack-ui/themed/build/components/Progress';
export {GluestackUIProvider} from '@gluestack-ui/themed/build/components/Provider';
export {Switch} from '@gluestack-ui/themed/build/components/Switch';
