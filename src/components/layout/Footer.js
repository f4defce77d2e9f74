import { useLayout } from '../../hooks/useLayout';
import Row from './Row';
import StretchContext from './StretchContext';

/** The buttons at the foot of a screen, pane or dialog. At phone width they stretch, so that they stack evenly. */
const Footer = props => (
  <StretchContext value={useLayout().isPhone}>
    <Row wrap justify="flex-end" {...props} />
  </StretchContext>
);

export default Footer;
