import type { ComponentProps, ReactNode } from 'react';
import { makeStyles, radius } from '../../theme';
import { Row } from '../common/Row';
import { PageControls } from '../marks/PageControls';

/** The PDF viewer's page controls, on the dark background that they require. */
export function PageStepper(props: ComponentProps<typeof PageControls>): ReactNode {
  return (
    <Row gap="xs" style={useStyles().bar}>
      <PageControls {...props} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { alignSelf: 'center', borderRadius: radius.round, backgroundColor: colors.stage.bar },
}));
