/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const SQLSTATE_PATTERN = /^(08|53|57)...$/;
const SOCKET_ERROR_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** `pg` gives these errors no code. */
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable({
  code = '',
  message,
}: {
  code?: string;
  message: string;
}): boolean {
  return (
    SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_PATTERN.test(code) ||
    MESSAGE_PATTERN.test(message)
  );
}
