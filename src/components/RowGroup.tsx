import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palettes';
import {useTheme} from '../theme/ThemeContext';
import {space} from '../theme/tokens';
import AppText, {Caption} from './AppText';
import {Box, Switch} from './gluestack';
import Icon, {type IconName} from './Icon';
import {layout} from './layout';
import Touchable, {type TouchableProps} from './Touchable';

interface RowWords {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

export const GroupHeading = ({title}: {title: string}) => (
  <Caption role="heading" strong style={styles.heading}>
    {title}
  </Caption>
);

const RowGroup = ({title, children}: PropsWithChildren<{title: string}>) => (
  <View style={styles.group}>
    <View style={styles.headingInset}>
      <GroupHeading title={title} />
    </View>
    <Box backgroundColor="$card" borderColor="$line" borderTopWidth={1}>
      {children}
    </Box>
  </View>
);

const useRuled = () => [styles.ruled, {borderColor: useTheme().colors.line}];

const Words = ({icon, tone, title, subtitle}: RowWords) => (
  <>
    <Icon name={icon} tone={tone} />
    <View style={layout.fill}>
      <AppText>{title}</AppText>
      {!!subtitle && <Caption>{subtitle}</Caption>}
    </View>
  </>
);

/** A stretch of a group that holds fields or prose. */
export const RowPanel = ({children}: PropsWithChildren) => (
  <View style={[useRuled(), layout.stack]}>{children}</View>
);

export const InfoRow = ({children, ...words}: PropsWithChildren<RowWords>) => (
  <View style={[useRuled(), styles.row]}>
    <Words {...words} />
    {children}
  </View>
);

export const ActionRow = ({
  icon,
  title,
  subtitle,
  mark = 'chevron-right',
  ...props
}: RowWords & TouchableProps & {mark?: IconName}) => (
  <Touchable
    aria-label={title}
    accessibilityValue={{text: subtitle}}
    {...props}
    style={[useRuled(), styles.row]}>
    <Words icon={icon} title={title} subtitle={subtitle} />
    <Icon name={mark} tone={props['aria-checked'] ? 'primary' : 'muted'} />
  </Touchable>
);

export const SwitchRow = ({
  value,
  onChange,
  ...words
}: RowWords & {value: boolean; onChange(value: boolean): void}) => {
  const {colors} = useTheme();
  return (
    <InfoRow {...words}>
      <Switch
        aria-label={words.title}
        value={value}
        onToggle={onChange}
        hitSlop={space.close}
        trackColor={{false: colors.outline, true: colors.switchOn}}
        thumbColor={colors.thumb}
      />
    </InfoRow>
  );
};

const styles = StyleSheet.create({
  group: {gap: space.close, marginTop: space.close},
  headingInset: {paddingHorizontal: space.edge},
  heading: {textTransform: 'uppercase'},
  ruled: {padding: space.edge, borderBottomWidth: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.edge},
});

export default RowGroup;
