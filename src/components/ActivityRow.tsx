import {typeOf} from '../domain/activity';
import {msOf} from '../domain/time';
import {activityIcons} from '../theme/activityIcons';
import type {Activity, Instant} from '../types/records';
import {Caption} from './AppText';
import ListRow, {type ListRowProps} from './ListRow';
import {dotted, useWording} from './wording';

interface ActivityRowProps extends Omit<
  ListRowProps,
  'icon' | 'title' | 'figures'
> {
  activity: Activity;
  start: Instant;
  end: Instant | null;
}

/** A down or a break, whether it is stored or still being caught up on. */
const ActivityRow = ({
  activity,
  start,
  end,
  children,
  ...props
}: ActivityRowProps) => {
  const words = useWording();
  const type = typeOf(activity);
  const labels = dotted(activity.gameLabel, activity.event);
  return (
    <ListRow
      {...props}
      icon={activityIcons[type]}
      tone={type}
      title={words.titleOf(activity)}
      figures={dotted(
        words.between(start, end),
        end && words.minutes(Math.max(0, msOf(end) - msOf(start))),
      )}>
      {labels !== '' && <Caption>{labels}</Caption>}
      {children}
    </ListRow>
  );
};

export default ActivityRow;
