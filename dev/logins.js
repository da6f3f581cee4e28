export const DEMO_PASSWORD = 'voisol-demo-password';

export const DEMO_LOGINS = {
  operator: { email: 'operator@example.org', description: 'housing operator' },
  storageTenant: { email: 'battery@example.org', description: 'tenant, home with storage' },
  tenant: { email: 'tenant@example.org', description: 'tenant, home without storage' },
  unlinkedTenant: { email: 'unlinked@example.org', description: 'tenant, no home' },
};

export function formatLogins(logins) {
  const lines = logins.map(({ email, description }) => `  ${email.padEnd(22)} ${description}`);
  return [`Test logins (password: ${DEMO_PASSWORD})`, ...lines].join('\n');
}
