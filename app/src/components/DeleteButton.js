import { Button } from './Button.js';

export function DeleteButton(props) {
  return <Button mode="outlined" icon="trash-can-outline" isDestructive {...props} />;
}
