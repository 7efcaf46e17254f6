import type { ReactElement } from 'react';
import { CuesAndLengthSheet } from '@/features/running/CuesAndLengthSheet';

export default function GoOnRoute(): ReactElement {
  return <CuesAndLengthSheet isLengthFirst />;
}
