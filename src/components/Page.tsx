import {HeaderHeightContext} from '@react-navigation/elements';
import {
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/tokens';
import {layout} from './layout';

interface FrameProps {
  /** Stays under the thumb and above the keyboard. */
  footer?: ReactNode;
}

const Frame = ({footer, children}: PropsWithChildren<FrameProps>) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={(useContext(HeaderHeightContext) ?? 0) - bottom}
      style={layout.fill}>
      <View style={[layout.fill, {paddingBottom: bottom}]}>
        {children}
        {footer && (
          // Large text can make it taller than there is room for.
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.footer}
            contentContainerStyle={[styles.footerContent, styles.inset]}>
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

interface PageProps extends ScrollViewProps, FrameProps {
  /** For groups of rows that run from edge to edge. */
  flush?: boolean;
  ref?: Ref<ScrollView>;
}

const Page = ({footer, flush, ...props}: PageProps) => (
  <Frame footer={footer}>
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[styles.content, !flush && styles.inset]}
      {...props}
    />
  </Frame>
);

/** A page of rows that are drawn as they come into view. */
export const ListPage = <Item,>({
  footer,
  ...props
}: FlatListProps<Item> & FrameProps) => (
  <Frame footer={footer}>
    <FlatList
      style={layout.fill}
      contentContainerStyle={[styles.list, styles.inset]}
      ItemSeparatorComponent={Spacer}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponentStyle={styles.listFooter}
      {...props}
    />
  </Frame>
);

// A list measures its separators, but not a gap.
const Spacer = () => <View style={styles.spacer} />;

/** Gives a part of a flush page the usual margins. */
export const Inset = ({children}: PropsWithChildren) => (
  <View style={[styles.inset, styles.spaced]}>{children}</View>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.apart, paddingVertical: space.apart},
  inset: {paddingHorizontal: space.edge},
  spaced: {gap: space.apart},
  spacer: {height: space.apart},
  list: {paddingVertical: space.apart},
  listHeader: {marginBottom: space.apart},
  listFooter: {marginTop: space.apart},
  footer: {flexGrow: 0, flexShrink: 0, maxHeight: '55%'},
  footerContent: {gap: space.close, paddingVertical: space.close},
});

export default Page;
