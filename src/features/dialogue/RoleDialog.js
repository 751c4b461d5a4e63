import Button from '../../components/Button';
import Dialog from '../../components/Dialog';

/** Asks for a role, and passes its index to `onSelect`. */
export default function RoleDialog({visible, dialogue, onSelect, onClose}) {
  return (
    <Dialog
      visible={visible}
      icon="drama-masks"
      title="Who will you be?"
      text="You’ll hear the other person, then say your line aloud."
      actions={dialogue.roles.map((roleName, roleIndex) => (
        <Button
          key={roleName}
          kind={roleIndex === 0 ? 'primary' : 'selected'}
          label={roleName}
          aria-label={`Speak as ${roleName}`}
          onPress={() => onSelect(roleIndex)}
        />
      ))}
      onClose={onClose}
    />
  );
}
