import { Row } from '../Layout';
import { Jersey } from './Jersey';

/** A leader's jersey between those of two rivals. */
export function JerseyGroup() {
  return (
    <Row gap="xs" align="flex-end" justify="center">
      <Jersey color="green" size={56} />
      <Jersey color="yellow" size={88} />
      <Jersey color="red_dots" size={56} />
    </Row>
  );
}
