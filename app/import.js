import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PasteScreen } from '../src/components/rosterImport/PasteScreen';
import { PreviewScreen } from '../src/components/rosterImport/PreviewScreen';
import { ResultScreen } from '../src/components/rosterImport/ResultScreen';
import { SourceScreen } from '../src/components/rosterImport/SourceScreen';
import { useDiscardGuard } from '../src/hooks/forms';
import { useHardwareBack, useIsScreenFocused } from '../src/hooks/navigation';

export default function ImportRoute() {
  const { slotId } = useLocalSearchParams();
  const isFocused = useIsScreenFocused();
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState(null);
  const [result, setResult] = useState(null);

  const showPreviousStep = () => (source ? setSource(null) : setIsPasting(false));
  useHardwareBack(showPreviousStep, isFocused && !result && (source !== null || isPasting));
  useDiscardGuard(pastedText.trim() !== '' && !result);

  if (result) return <ResultScreen result={result} />;
  if (source) {
    return (
      <PreviewScreen
        source={source}
        initialSlotId={slotId}
        onImported={setResult}
        onBack={showPreviousStep}
      />
    );
  }
  if (isPasting) {
    return (
      <PasteScreen
        text={pastedText}
        onChangeText={setPastedText}
        onRead={setSource}
        onBack={showPreviousStep}
      />
    );
  }
  return <SourceScreen onRead={setSource} onPaste={() => setIsPasting(true)} />;
}
