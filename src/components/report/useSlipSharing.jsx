import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useVoicePlayer } from '../../context/VoiceContext.jsx';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useShareSheet } from '../../hooks/useShareSheet.js';
import ShareSlip from './ShareSlip.jsx';

/**
 * Shares a recommendation as an image. The caller renders `hiddenSlip` before its `Screen`, which
 * covers it. The slip is mounted only while sharing, and is captured once it has been laid out.
 */
export function useSlipSharing(report, recommendation) {
  const { sharing } = useAdapters();
  const player = useVoicePlayer();
  const shareFile = useShareSheet();
  const slipRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);

  function shareSlip() {
    // A running readout would highlight a row of the slip.
    player.stopAll();
    setIsSharing(true);
  }

  const [captureAndShare] = useExclusiveAction(async () => {
    await shareFile(() => sharing.captureView(slipRef), 'image/png');
    setIsSharing(false);
  });

  const hiddenSlip = isSharing && (
    <ScrollView aria-hidden style={StyleSheet.absoluteFill}>
      <ShareSlip
        ref={slipRef}
        report={report}
        recommendation={recommendation}
        onLayout={captureAndShare}
      />
    </ScrollView>
  );

  return { shareSlip, isSharing, hiddenSlip };
}
