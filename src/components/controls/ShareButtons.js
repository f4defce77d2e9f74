import { useContext } from 'react';
import { useLayout } from '../../hooks/useLayout';
import CrowdedContext from '../layout/CrowdedContext';
import ShareButton from './ShareButton';
import ToolButton from './ToolButton';

/** A document as PDF and as CSV, for a title or filter bar. `nameOf(type)` is each file's name. */
const ShareButtons = ({ nameOf, ...source }) => {
  const { isWide } = useLayout();
  const isCrowded = useContext(CrowdedContext);

  return (
    <CrowdedContext value={isCrowded || !isWide}>
      {['pdf', 'csv'].map(type => (
        <ShareButton key={type} as={ToolButton} format={type} fileName={nameOf(type)} {...source} />
      ))}
    </CrowdedContext>
  );
};

export default ShareButtons;
