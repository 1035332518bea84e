import {type ReactElement, useRef} from 'react';
import {Modal, ScrollView, type Text} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {ActionButton} from '@/components/ActionButton';
import {PageColumn, ReadableWidth, Stack} from '@/components/Layout';
import {BodyText, Heading} from '@/components/Typography';
import {useMoveFocus} from '@/hooks/useMoveFocus';
import type {SheetContent} from '@/hooks/useSheet';

interface Props {
  content: SheetContent;
  /** Gets what to do once the sheet is gone. */
  onClose: (then?: () => void) => void;
}

export function Sheet({content, onClose}: Props): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  const moveFocus = useMoveFocus();
  const heading = useRef<Text>(null);
  const dismiss = (): void => onClose(content.onDismiss);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => moveFocus(heading.current)}
      onRequestClose={dismiss}>
      <Scrim>
        <AboveSheet
          $minHeight={top}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
        <Panel
          accessibilityViewIsModal
          onAccessibilityEscape={dismiss}
          $bottom={bottom}>
          <ScrollView>
            <PageColumn>
              <Heading ref={heading}>{content.title}</Heading>
              {content.text ? <BodyText>{content.text}</BodyText> : null}
              <Stack $gap={8}>
                {content.actions.map(action => (
                  <ActionButton
                    key={action.label}
                    {...action}
                    run={() => onClose(action.run)}
                  />
                ))}
                <ActionButton label={content.dismissLabel} run={dismiss} />
              </Stack>
            </PageColumn>
          </ScrollView>
        </Panel>
      </Scrim>
    </Modal>
  );
}

const Scrim = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.colour.scrim};
`;

const AboveSheet = styled.View<{$minHeight: number}>`
  flex-grow: 1;
  min-height: ${({$minHeight}) => $minHeight + 16}px;
`;

const Panel = styled(ReadableWidth)<{$bottom: number}>`
  flex-shrink: 1;
  padding: 12px 0 ${({$bottom}) => $bottom}px;
  border-top-left-radius: 20px;
  border-top-right-radius: 20px;
  border-width: 1px;
  border-bottom-width: 0;
  border-color: ${({theme}) => theme.colour.border};
  background-color: ${({theme}) => theme.colour.page};
`;
