import { memo } from 'react';
import { SvgXml } from 'react-native-svg';
import { LOGO_SVG } from './logoSvg.js';

export default memo(function Logo({ size }) {
  return <SvgXml aria-hidden xml={LOGO_SVG} width={size} height={size} />;
});
