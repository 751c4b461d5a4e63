import FormField from '../FormField';

/** The `email` field of a form. Props go to FormField. */
export default function EmailField(fieldProps) {
  return (
    <FormField
      name="email"
      label="Email"
      icon="email-outline"
      placeholder="name@example.com"
      inputMode="email"
      // Password managers pair a password with a username, not with an email.
      autoComplete="username"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
