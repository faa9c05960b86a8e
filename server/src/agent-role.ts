// The only way to grant or revoke the agent role.
import { eq } from 'drizzle-orm';
import { users } from './db/account-tables';
import { connectDatabase } from './db/database';
import { DatabaseSettingsSchema, readSettings } from './settings';

const [action, email] = process.argv.slice(2);
if ((action !== 'grant' && action !== 'revoke') || !email) {
  console.error('Usage: npm run agent-role -- grant|revoke <e-mail address>');
  process.exit(2);
}

const database = connectDatabase(readSettings(DatabaseSettingsSchema).DATABASE_URL);
const [user] = await database
  .update(users)
  .set({ role: action === 'grant' ? 'agent' : 'member' })
  .where(eq(users.email, email.toLowerCase()))
  .returning();
await database.$client.end();

if (!user) {
  console.error(`No account has the address ${email}.`);
  process.exit(1);
}
console.log(`${user.displayName} <${user.email}> now has the role ${user.role}.`);
if (user.role === 'agent' && !user.emailConfirmedAt)
  console.warn('The address is unconfirmed: check who owns this account.');
