import Button, {type ButtonProps} from './Button';

const DeleteButton = (props: Pick<ButtonProps, 'label' | 'onPress'>) => (
  <Button look="plain" tone="danger" icon="delete-outline" {...props} />
);

export default DeleteButton;
