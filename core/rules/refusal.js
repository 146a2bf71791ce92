const STATUS_BY_CODE = {
  wrong_credentials: 401,
  wrong_code: 401,
  expired: 401,
  removed: 401,
  organization_deleted: 401,
  forbidden: 403,
  insecure: 403,
  proof_needed: 403,
  no_organization: 403,
  not_found: 404,
  overlap: 409,
  too_large: 413,
  invalid: 422,
  transition: 422,
  missing_parent: 422,
  in_use: 422,
  too_many: 429,
  internal: 500,
  unavailable: 503,
};

/** A "no" whose message can be shown to the user. `body` is what travels over the API. */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message, ...details };
  }
}

export const invalidFields = (fields) =>
  new Refusal('invalid', Object.values(fields)[0], { fields });

export const parseOrRefuse = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = {};
  for (const issue of error.issues) fields[issue.path[0] ?? 'body'] ??= issue.message;
  throw invalidFields(fields);
};

/** Runs a rule and gives `{value}` or `{refusal}`. Faults still throw. */
export const attempt = (rule) => {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
};
