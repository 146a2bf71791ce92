import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BACKENDS } from '../support/backends.js';
import { openHarbor } from '../support/harbor.js';

/** Declares cases that the server and the stand-in must both pass. Each gets a backend of its own. */
export const eachBackend = (cases) => {
  for (const [name, start] of Object.entries(BACKENDS)) {
    describe(name, () =>
      cases((title, check) =>
        it(title, async (t) => {
          const backend = await start();
          t.after(backend.close);
          await check({ backend, ...(await openHarbor(backend)) });
        }),
      ),
    );
  }
};

/** Checks a reply's status and code, such as '422 invalid', and gives its body. */
export const refused = async (reply, outcome) => {
  const { status, body } = await reply;
  assert.equal(`${status} ${body?.code}`, outcome);
  assert.ok(body.message.length > 0);
  return body;
};

export const answered = async (reply, expected = 200) => {
  const { status, body } = await reply;
  assert.equal(status, expected, JSON.stringify(body));
  return body;
};
