import { countOf, formatCount } from '@site-audit/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/context/ToastContext';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { signalError } from '@/services/device/haptics';

import { useEditorState, useQuestionnaire } from './QuestionnaireContext';
import { useIsCramped } from './useIsCramped';

export function CompleteBar() {
  const { editor, guide } = useQuestionnaire();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isCramped = useIsCramped();
  const remaining = useEditorState((state) => state.remaining);

  const showNext = () => {
    if (!guide.showNextUnanswered()) toast({ tone: 'success', message: 'Every question is answered.' });
  };

  const complete = () => {
    const [first] = editor.complete();
    if (first) {
      signalError();
      guide.showQuestion(first.item, true);
      return;
    }
    Keyboard.dismiss();
    navigation.navigate('Review', { auditId: editor.auditId }, { pop: true });
  };

  return (
    <BottomBar besideRail>
      {remaining !== null && <Remaining count={remaining} isCramped={isCramped} />}
      {isCramped ? (
        <IconButton
          icon={ArrowDown}
          label="Next unanswered"
          tone="primary"
          className="self-center"
          onPress={showNext}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          icon={ArrowDown}
          label="Next unanswered"
          className="grow md:grow-0"
          onPress={showNext}
        />
      )}
      <Button icon={CircleCheck} label="Complete" className="grow md:min-w-48 md:grow-0" onPress={complete} />
    </BottomBar>
  );
}

function Remaining({ count, isCramped }: { count: number; isCramped: boolean }) {
  const message = count > 0 ? `${countOf(count, 'answer')} still to give or correct` : 'Nothing is missing now';
  useAnnouncement(message);
  const brief = count > 0 ? `${formatCount(count)} still to do` : 'Nothing missing';
  return (
    <Text
      role="status"
      variant="label"
      weight="semibold"
      tone={count > 0 ? 'danger' : 'success'}
      className="w-full self-center md:flex-1"
    >
      {isCramped ? brief : message}
    </Text>
  );
}
