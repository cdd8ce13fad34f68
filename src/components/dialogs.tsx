import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import Button, {type ButtonProps} from './Button';
import Dialog from './Dialog';

/** Shows a dialog, and resolves with what it is closed with. */
type Present = <Answer>(
  render: (close: (answer?: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

const PresentContext = createContext<Present>(async () => undefined);

export const usePresent = () => useContext(PresentContext);

export const DialogHost = ({children}: PropsWithChildren) => {
  const [dialogs, setDialogs] = useState<ReactNode[]>([]);
  const presented = useRef(0);
  const present: Present = useCallback(
    render =>
      new Promise(resolve => {
        const dialog: ReactNode = (
          <Fragment key={(presented.current += 1)}>
            {render(answer => {
              setDialogs(open => open.filter(each => each !== dialog));
              resolve(answer);
            })}
          </Fragment>
        );
        setDialogs(open => [...open, dialog]);
      }),
    [],
  );
  return (
    <PresentContext value={present}>
      {children}
      {dialogs}
    </PresentContext>
  );
};

interface Asking<Answer> {
  title: string;
  message?: string;
  /** With none, the dialog only tells. */
  choices?: (Pick<ButtonProps, 'label' | 'icon' | 'tone' | 'look'> & {
    answer: Answer;
  })[];
  cancelLabel?: string;
}

/** Resolves with the chosen answer, or with nothing if the dealer cancels. */
export function useAsk() {
  const {t} = useTranslation();
  const present = usePresent();
  return <Answer,>({title, message, choices, cancelLabel}: Asking<Answer>) =>
    present<Answer>(close => (
      <Dialog title={title} message={message} onClose={() => close()}>
        {choices?.map(({answer, ...button}) => (
          <Button
            key={button.label}
            {...button}
            onPress={() => close(answer)}
          />
        ))}
        <Button
          look="outline"
          tone={choices ? 'muted' : 'primary'}
          label={cancelLabel ?? t(choices ? 'common.cancel' : 'common.ok')}
          onPress={() => close()}
        />
      </Dialog>
    ));
}
