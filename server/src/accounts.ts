// The host's command for accounts. It is safe beside a running server.

import { eq } from 'drizzle-orm';

import { deleteAccount, findAccount } from './auth/accounts';
import { Codes } from './auth/codes';
import { createContext, type ServerContext } from './context';
import { items, media, users } from './db/schema';
import { hostedOptions } from './hostedOptions';
import { STORED_BYTES } from './media/quota';
import { explain } from './settings';

const USAGE = 'Use: list | unlock EMAIL | remove EMAIL --yes';

async function list({ database: { queries } }: ServerContext): Promise<string> {
  const accounts = await queries
    .select({
      email: users.email,
      createdAt: users.createdAt,
      itemCount: queries.$count(items, eq(items.ownerId, users.id)),
      bytes: STORED_BYTES,
    })
    .from(users)
    .leftJoin(media, eq(media.ownerId, users.id))
    .groupBy(users.id)
    .orderBy(users.email);
  const lines = accounts.map(({ email, createdAt, itemCount, bytes }) =>
    [createdAt.slice(0, 10), itemCount, (bytes / 1e6).toFixed(1), email].join(
      '\t',
    ),
  );
  return ['Signed up\tItems\tMB\tAddress', ...lines].join('\n');
}

async function run([command, address = '', flag]: string[]): Promise<string> {
  const email = address.trim().toLowerCase();
  const isKnown = email
    ? command === 'unlock' || command === 'remove'
    : command === 'list';
  if (!isKnown) throw new Error(USAGE);

  const options = hostedOptions();
  const context = createContext(options, options.ai.imaging, console);
  const { database, allowances } = context;
  try {
    if (command === 'list') return await list(context);
    if (command === 'unlock') {
      await allowances.forget(
        new Codes(database, options.authSecret).hash(email),
      );
      return `${email} can ask for a new code.`;
    }
    const ownerId = await findAccount(database.queries, email);
    if (!ownerId) throw new Error(`${email} has no account.`);
    if (flag !== '--yes')
      throw new Error(
        `This erases ${email} from the server and its phones, for good. Add --yes to do it.`,
      );
    await deleteAccount(context, ownerId);
    return `${email} is erased.`;
  } finally {
    await database.close();
  }
}

run(process.argv.slice(2)).then(console.log, error => {
  console.error(explain(error.cause ?? error));
  process.exitCode = 1;
});
