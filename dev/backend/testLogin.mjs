export const TEST_LOGIN = {
  email: 'learner@example.com',
  password: 'bolbol-test-login',
};

/** Registers TEST_LOGIN on the server at `apiUrl`, unless the email is taken. */
export async function seedTestLogin(apiUrl) {
  const response = await fetch(`${apiUrl}/auth/register`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(TEST_LOGIN),
  });
  const {code} = await response.json();
  if (!response.ok && code !== 'email_taken') {
    throw new Error(
      `POST /auth/register: status is ${response.status} (${code}), expected 201`,
    );
  }
}
