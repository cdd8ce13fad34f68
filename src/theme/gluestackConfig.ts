import {AnimationResolver} from '@gluestack-style/animation-resolver';
import {MotionAnimationDriver} from '@gluestack-style/legend-motion-animation-driver';
import {createConfig} from '@gluestack-style/react';
import {themes} from './palettes';
import {fontSizes, radii, space} from './tokens';

const tokenConfig = createConfig({
  aliases: {},
  // Copies, because gluestack rewrites its tokens in place.
  tokens: {
    colors: {...themes.standard.colors},
    fontSizes: {...fontSizes},
    radii: {...radii},
    space: {...space},
    // Without these two, gluestack's props are not type-checked.
    breakpoints: {base: 0},
    mediaQueries: {base: '@media screen and (min-width: 0)'},
  },
  themes: {dark: {colors: {...themes.tournament.colors}}},
  plugins: [new AnimationResolver(MotionAnimationDriver)],
} as const);

const fill = {width: '100%', height: '100%'};
const surface = {backgroundColor: '$card', borderRadius: '$card'};

export const gluestackConfig = {
  ...tokenConfig,
  components: {
    Card: {theme: {...surface, padding: '$edge', gap: '$apart'}},
    AlertDialog: {
      theme: {...fill, alignItems: 'center', justifyContent: 'center'},
    },
    AlertDialogBackdrop: {
      theme: {...fill, position: 'absolute', backgroundColor: '$scrim'},
    },
    AlertDialogContent: {
      theme: {...surface, width: '90%', maxWidth: 360, maxHeight: '86%'},
    },
    Progress: {
      theme: {
        height: 8,
        borderRadius: '$control',
        overflow: 'hidden',
        backgroundColor: '$line',
      },
    },
    ProgressFilledTrack: {theme: {height: 8, backgroundColor: '$accent'}},
  },
};

type TokenConfig = typeof tokenConfig;

declare module '@gluestack-style/react' {
  interface ICustomConfig extends TokenConfig {}
}
