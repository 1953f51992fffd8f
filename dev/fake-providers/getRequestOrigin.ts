import type { Request } from 'express';

/** Links to covers and previews use the address under which the caller reached this server. */
export function getRequestOrigin(request: Request): string {
  return `${request.protocol}://${request.host}`;
}
