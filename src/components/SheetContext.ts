import { createContext } from 'react';

/** Set below a Sheet. Its header takes `titleId`, which labels the sheet. */
export const SheetContext = createContext<{ titleId: string } | null>(null);
