import {useEffect, useState, type PropsWithChildren} from 'react';
import {Keyboard} from 'react-native';
import Layer from './Layer';
import {SheetPanel, SLIDE_MS} from './SheetPanel';
import {DOUBLE_TAP_MS} from './useTapGuard';

export interface SheetControl {
  isOpen: boolean;
  onClose(): void;
}

/** Its children mount afresh each time that it opens. */
const Sheet = ({
  isOpen,
  onClose,
  ...panel
}: PropsWithChildren<SheetControl & {title: string}>) => {
  const [visit, setVisit] = useState({
    number: 0,
    isOpen: false,
    isShown: false,
    wasDismissed: false,
  });
  if (isOpen !== visit.isOpen) {
    setVisit(
      isOpen
        ? {number: visit.number + 1, isOpen, isShown: true, wasDismissed: false}
        : {...visit, isOpen},
    );
  }

  useEffect(() => {
    if (visit.isShown && !visit.isOpen) {
      Keyboard.dismiss();
      // After a button closed it, it stays to catch a second tap meant for that button.
      const timer = setTimeout(
        () => setVisit({...visit, isShown: false}),
        visit.wasDismissed ? SLIDE_MS : DOUBLE_TAP_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [visit]);

  const handleDismiss = () => {
    if (isOpen) {
      setVisit({...visit, wasDismissed: true});
      onClose();
    }
  };

  return visit.isShown ? (
    <Layer key={visit.number} onClose={handleDismiss} isLeaving={!isOpen}>
      <SheetPanel {...panel} isLeaving={!isOpen} onDismiss={handleDismiss} />
    </Layer>
  ) : null;
};

export default Sheet;
