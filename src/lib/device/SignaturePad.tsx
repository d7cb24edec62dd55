import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from './services';

/** Hides the library's own frame and buttons. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; margin: 0; }
  .m-signature-pad--body { bottom: 0; }
  .m-signature-pad--body canvas { box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ inkColor, onChange }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvas}
      imageType="image/png"
      trimWhitespace
      penColor={inkColor}
      minWidth={1.5}
      maxWidth={3}
      webStyle={WEB_STYLE}
      onEnd={() => canvas.current?.readSignature()}
      onOK={(dataUrl) => onChange(dataUrl.slice(dataUrl.indexOf(',') + 1))}
    />
  );
}
