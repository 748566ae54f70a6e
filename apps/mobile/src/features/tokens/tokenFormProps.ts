import type { Stage, TokenAllowance } from '@/api/schema.generated';

export interface TokenFormProps {
  stage: Stage;
  /** The player's tokens in the selected league. */
  allowance: TokenAllowance;
  onDone: () => void;
}
