import { SOURCE_IDS, type SourceId } from '@/domain/events/event';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DevEnvironment } from '../devEnvironment';
import { DevButton, devStyles } from './DevButton';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { SERVER_ERROR } from '../sources/sourceServer';

const FAULTS = { works: null, fails: SERVER_ERROR, hangs: 'hang' } as const;
const NEXT_MODE = { works: 'fails', fails: 'hangs', hangs: 'works' } as const;
type SourceMode = keyof typeof FAULTS;

function buildPushMessage() {
  return {
    topic: 'vma-0380',
    eventId: `vma-${Date.now()}`,
    headline: 'Viktigt meddelande till allmänheten i Uppsala',
    body: 'Gas läcker från en tankvagn vid Uppsala centralstation. Alla i centrum uppmanas att gå in och stänga dörrar, fönster och ventilation.',
    areas: ['0380'],
    time: new Date().toISOString(),
    isTest: false,
  };
}

export function ScenarioPanel({ environment }: { environment: DevEnvironment }) {
  const { scenarioName, server, push, switchScenario, runBackgroundCheck } = environment;
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [modes, setModes] = useState<Partial<Record<SourceId, SourceMode>>>({});
  const [isPushRefused, setIsPushRefused] = useState(false);
  const isLive = scenarioName === 'live';

  function cycleMode(sourceId: SourceId) {
    const mode = NEXT_MODE[modes[sourceId] ?? 'works'];
    server.setFault(sourceId, FAULTS[mode]);
    setModes({ ...modes, [sourceId]: mode });
  }

  return (
    <View
      testID="scenario-panel"
      style={[devStyles.surface, styles.panel, { paddingTop: top + 2 }]}
    >
      <View style={styles.strip}>
        <Text style={devStyles.heading}>{isLive ? 'Live sources' : 'Demo data'}</Text>
        <DevButton label="Scenarios" isActive={isOpen} onPress={() => setIsOpen(!isOpen)} />
      </View>
      {isOpen && (
        <>
          <View style={styles.buttons}>
            {SCENARIO_NAMES.map((name) => (
              <DevButton
                key={name}
                label={name}
                isActive={name === scenarioName}
                onPress={() => switchScenario(name)}
              />
            ))}
          </View>
          {!isLive && (
            <View style={styles.buttons}>
              {SOURCE_IDS.map((sourceId) => (
                <DevButton
                  key={sourceId}
                  label={`${sourceId} ${modes[sourceId] ?? 'works'}`}
                  onPress={() => cycleMode(sourceId)}
                />
              ))}
            </View>
          )}
          <View style={styles.buttons}>
            <DevButton
              label="Send push vma-0380"
              onPress={async () => setIsPushRefused(!(await push.emitMessage(buildPushMessage())))}
            />
            <DevButton label="Run background check" onPress={runBackgroundCheck} />
          </View>
          {isPushRefused && (
            <Text style={devStyles.text}>
              Not delivered: this install does not subscribe to vma-0380.
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 8, paddingBottom: 2 },
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingVertical: 6 },
});
